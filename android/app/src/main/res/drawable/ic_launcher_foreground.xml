<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="512"
        android:scaleX="0.66"
        android:scaleY="0.66">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M244 673l136-48v-77l-136 48Z" />
        <path
            android:fillColor="#16150F"
            android:pathData="M244 672l136-48v84L323 815a13 13 0 0 1-22 0L244 708ZM244 597V514a28 28 0 0 1 28-28h80a28 28 0 0 1 28 28V549Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M444 673l136-48v-77l-136 48Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M444 523l136-48v-77l-136 48Z" />
        <path
            android:fillColor="#16150F"
            android:pathData="M444 672l136-48v84L523 815a13 13 0 0 1-22 0L444 708ZM444 522l136-48v75l-136 48ZM444 447V364a28 28 0 0 1 28-28h80a28 28 0 0 1 28 28V399Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M644 673l136-48v-77l-136 48Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M644 523l136-48v-77l-136 48Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M644 373l136-48v-77l-136 48Z" />
        <path
            android:fillColor="#16150F"
            android:pathData="M644 672l136-48v84L723 815a13 13 0 0 1-22 0L644 708ZM644 522l136-48v75l-136 48ZM644 372l136-48v75l-136 48ZM644 297V214a28 28 0 0 1 28-28h80a28 28 0 0 1 28 28V249Z" />
    </group>
</vector>
