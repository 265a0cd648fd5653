<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/icon_paper" />
    <foreground android:drawable="@drawable/icon_pen" />
    <monochrome android:drawable="@drawable/icon_pen" />
</adaptive-icon>
