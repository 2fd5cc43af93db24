<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="72" android:viewportHeight="72">
  <group android:translateX="-17" android:translateY="-14">
    <path android:fillColor="#FFFFFF" android:pathData="M45.5 17h9a2 2 0 0 1 2 1.9L58 42H42l1.5-23.1a2 2 0 0 1 2-1.9z" />
    <path android:fillColor="#FFFFFF" android:pathData="M43 44h14v4H43z" />
    <path android:fillColor="#FFFFFF" android:pathData="M41 50h18c6 0 10 5 10 12 0 6-1 11-3 16-1 2-3 4-6 4H40c-3 0-5-2-6-4-2-5-3-10-3-16 0-7 4-12 10-12z" />
    <path android:fillColor="#FFFFFF" android:pathData="M41.5 55c-6 3-6 11-2.5 19c-0.5-7-0.5-13 2.5-19z" />
    <path android:fillColor="#FFFFFF" android:pathData="M73 26q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8z" />
  </group>
</vector>
