<!-- The paths of src/assets/logo.svg, scaled to the adaptive icon safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group android:translateX="24" android:translateY="24">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M18,15h36a5,5 0 0 1 5,5v22a5,5 0 0 1 -5,5h-3v7h8a2,2 0 0 1 0,4h-46a2,2 0 0 1 0,-4h8v-7h-3a5,5 0 0 1 -5,-5v-22a5,5 0 0 1 5,-5zM25,47v7h22v-7z" />
        <path
            android:pathData="M33.5,25.7a7.5,7.5 0 1 0 0,10.6M41.5,27h10M41.5,35h6"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
