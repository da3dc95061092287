<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The shapes of logo.svg, moved into the 66 dp circle that no launcher's mask cuts. -->
    <group android:translateX="22" android:translateY="22">
        <path
            android:fillColor="#ffffff"
            android:fillAlpha="0.6"
            android:pathData="M14.5,17 h11 a2.5,2.5 0 0 1 2.5,2.5 v3 a2.5,2.5 0 0 1 -2.5,2.5 h-11 a2.5,2.5 0 0 1 -2.5,-2.5 v-3 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path
            android:fillColor="#ffffff"
            android:fillAlpha="0.8"
            android:pathData="M24,28 h11 a2.5,2.5 0 0 1 2.5,2.5 v3 a2.5,2.5 0 0 1 -2.5,2.5 h-11 a2.5,2.5 0 0 1 -2.5,-2.5 v-3 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M33.5,39 h11 a2.5,2.5 0 0 1 2.5,2.5 v3 a2.5,2.5 0 0 1 -2.5,2.5 h-11 a2.5,2.5 0 0 1 -2.5,-2.5 v-3 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M50.5,13 a1.5,1.5 0 0 1 1.5,1.5 v35 a1.5,1.5 0 0 1 -1.5,1.5 a1.5,1.5 0 0 1 -1.5,-1.5 v-35 a1.5,1.5 0 0 1 1.5,-1.5 z" />
    </group>
</vector>
