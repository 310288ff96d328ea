<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="48"
        android:translateY="48">
        <path
            android:fillColor="@color/accent"
            android:pathData="@string/logo_receipt_path" />
        <path
            android:pathData="@string/logo_arrow_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
