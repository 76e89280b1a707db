<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Switchback</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Poppins-Regular;
        src: url(/Poppins-Regular.ttf);
      }
      @font-face {
        font-family: Poppins-Medium;
        src: url(/Poppins-Medium.ttf);
      }
      @font-face {
        font-family: Poppins-SemiBold;
        src: url(/Poppins-SemiBold.ttf);
      }
      @font-face {
        font-family: BarlowSemiCondensed-Medium;
        src: url(/BarlowSemiCondensed-Medium.ttf);
      }
      @font-face {
        font-family: BarlowSemiCondensed-SemiBold;
        src: url(/BarlowSemiCondensed-SemiBold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        user-select: none;
      }
      #root {
        display: flex;
      }
      input,
      textarea,
      [role='dialog'] * {
        outline: none;
      }
      /* Here react-native-sortables gets its iOS shadow without the color that hides it. */
      [style*='drop-shadow'] {
        box-shadow: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/main.bundle?platform=web&dev=true"></script>
  </body>
</html>
