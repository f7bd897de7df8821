<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.68" android:scaleY="0.68">
        <path android:pathData="M27,76V47a23,23 0,0 1,46 0v29" android:strokeColor="#FFFFFF" android:strokeWidth="9" android:strokeLineCap="round" />
        <path android:pathData="M42,50a8,8 0,1 1,16 0a8,8 0,1 1,-16 0zM39,80v-7a11,11 0,0 1,22 0v7z" android:fillColor="#FFD66B" />
    </group>
</vector>
