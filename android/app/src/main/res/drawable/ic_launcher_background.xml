<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient
    android:angle="315"
    android:centerColor="#0F6F50"
    android:endColor="#0C4A38"
    android:startColor="#17A672" />
</shape>
