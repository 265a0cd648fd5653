<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#2450D0" android:fillType="evenOdd" android:pathData="M29.6,58.6 C27.6,55.4 32,52.2 34.6,55 C39,60 42,66.5 45.2,72.9 C45.6,73.9 44.6,74.5 43.9,73.8 C39,69 33.4,64.4 29.6,58.6z" />
    <path android:fillColor="#2450D0" android:fillType="evenOdd" android:pathData="M46.22,72.28 L50.78,66.45 C49.80,65.18 51.56,63.26 52.90,64.30 C54.24,65.35 52.80,67.52 51.33,66.88 L46.78,72.72 C50.54,70.58 53.65,69.20 57.06,67.43 C57.04,65.51 57.57,64.02 58.41,62.77 L53.06,58.59 C52.05,59.71 50.74,60.58 48.87,61.02 C47.97,64.77 47.39,68.12 46.22,72.28z" />
    <path android:fillColor="#2450D0" android:fillType="evenOdd" android:pathData="M53.16,57.15 L56.26,52.21 L63.83,58.12 L59.78,62.32z" />
    <path android:fillColor="#2450D0" android:fillType="evenOdd" android:pathData="M56.76,51.08 L69.89,34.93 C73.98,30.01 81.08,35.55 77.29,40.72 L64.80,57.36z" />
</vector>
