<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
  <path
      android:pathData="M7,41L33,36.5A5.5,5.5 0,0 0,33 25.6L15,23.4A5,5 0,0 1,15 13.5L29,10.5"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="5" />
  <path
      android:fillColor="@color/brand_accent"
      android:pathData="M34,8.5a4,4 0,1 0,8 0a4,4 0,1 0,-8 0" />
</vector>
