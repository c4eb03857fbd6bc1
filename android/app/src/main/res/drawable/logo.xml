<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Scaled into the 66 dp safe zone of an adaptive icon. -->
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.6" android:scaleY="0.6">
        <path android:fillColor="#2FA8E1" android:pathData="M16,54a38,38 0 1,0 76,0a38,38 0 1,0 -76,0" />
        <path android:fillColor="#D62F2A" android:pathData="M28,54a26,26 0 1,0 52,0a26,26 0 1,0 -52,0" />
        <path android:fillColor="#FFD52B" android:pathData="M40,54a14,14 0 1,0 28,0a14,14 0 1,0 -28,0" />
        <path android:strokeColor="#111111" android:strokeWidth="9" android:strokeLineCap="round" android:pathData="M54,54L84,24M76,32V21M76,32H87M84,24V13M84,24H95" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round" android:pathData="M54,54L84,24M76,32V21M76,32H87M84,24V13M84,24H95" />
    </group>
</vector>
