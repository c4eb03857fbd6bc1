<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:pathData="M2,12a10,10 0 1,0 20,0a10,10 0 1,0 -20,0M6,12a6,6 0 1,0 12,0a6,6 0 1,0 -12,0" />
    <path android:fillColor="#FFFFFF" android:pathData="M9.5,12a2.5,2.5 0 1,0 5,0a2.5,2.5 0 1,0 -5,0" />
</vector>
