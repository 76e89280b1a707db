<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@drawable/ic_launcher_background" />
  <foreground>
    <inset
        android:drawable="@drawable/logo"
        android:inset="29%" />
  </foreground>
  <monochrome>
    <inset
        android:drawable="@drawable/logo"
        android:inset="29%" />
  </monochrome>
</adaptive-icon>
