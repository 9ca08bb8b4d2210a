<!-- The splash screen draws a 288 dp canvas and masks it to a 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path
            android:fillColor="@color/primary"
            android:pathData="M26,0H70A26,26 0 0 1 96,26V70A26,26 0 0 1 70,96H26A26,26 0 0 1 0,70V26A26,26 0 0 1 26,0Z" />
        <path
            android:pathData="M21,30H39V48H57V66H75"
            android:strokeColor="@color/on_primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
    </group>
</vector>
