<!-- Android 12 and later draw this at 288 dp, which makes the logo 96 dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="33.33%" />
