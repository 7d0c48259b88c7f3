<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#7A3FD8" android:endColor="#4DACFF" />
</shape>
