/* The fonts and colors of src/theme/. */
@font-face {
  font-family: Poppins;
  font-display: swap;
  src: url(fonts/Poppins-Regular.ttf);
}

@font-face {
  font-family: Poppins;
  font-display: swap;
  font-weight: 600;
  src: url(fonts/Poppins-SemiBold.ttf);
}

@font-face {
  font-family: Barlow;
  font-display: swap;
  font-weight: 600;
  src: url(fonts/BarlowSemiCondensed-SemiBold.ttf);
}

:root {
  color-scheme: light dark;
  --background: #edf1f6;
  --surface: #ffffff;
  --surface-muted: #f2f5f9;
  --text: #14181f;
  --text-secondary: #5b6573;
  --border: #e1e6ed;
  --primary: #0868c6;
  --on-primary: #ffffff;
  --success: #0b8563;
  --danger: #c22431;
  --highlight: #f2c12e;
  --track: #f5662b;
  --gradient: #27308a, #1463c6, #19a9ec;
  --on-gradient: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0e14;
    --surface: #171c26;
    --surface-muted: #212835;
    --text: #f4f7fb;
    --text-secondary: #9aa7b8;
    --border: #2a3240;
    --primary: #2fb8ff;
    --on-primary: #04121f;
    --success: #3dd598;
    --danger: #ff6b72;
    --gradient: #161b52, #0e3f82, #0c4e78;
  }
}
