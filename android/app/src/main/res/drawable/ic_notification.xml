<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillAlpha="1"
            android:fillColor="@android:color/white"
            android:pathData="M2 16C4.5 7.5 11.5 3.2 22.5 3c-1.2 3.6-4.3 5.4-8.6 6.2C9 10.1 5 12 2 16Z" />
        <path
            android:fillAlpha="0.55"
            android:fillColor="@android:color/white"
            android:pathData="M4 21c2-6 6.8-9.2 14.5-9.6-1.1 3-3.5 4.4-6.8 5.1C8.6 17.2 6 18.5 4 21Z" />
    </group>
</vector>
