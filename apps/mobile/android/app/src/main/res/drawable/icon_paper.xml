<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#F7F6F2" android:fillType="evenOdd" android:pathData="M0,0h108v108h-108z" />
    <path android:fillColor="#DFDCD2" android:fillType="evenOdd" android:pathData="M0,10h108v0.6h-108zM0,21h108v0.6h-108zM0,32h108v0.6h-108zM0,43h108v0.6h-108zM0,54h108v0.6h-108zM0,65h108v0.6h-108zM0,76h108v0.6h-108zM0,87h108v0.6h-108zM0,98h108v0.6h-108z" />
    <path android:fillColor="#E08A84" android:fillType="evenOdd" android:pathData="M25,0h0.8v108h-0.8z" />
</vector>
