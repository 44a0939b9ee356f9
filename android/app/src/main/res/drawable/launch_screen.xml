<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/gradient_start" />
    <!-- 288 dp is the icon size of the system's splash screen. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
