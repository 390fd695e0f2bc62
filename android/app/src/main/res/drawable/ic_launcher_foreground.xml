<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.86"
        android:scaleY="1.86"
        android:translateX="31.68"
        android:translateY="31.68">
        <path
            android:pathData="M12,14 l4,-4 M3.34,19 a10,10 0 1,1 17.32,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2" />
    </group>
</vector>
