<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android" xmlns:app="http://schemas.android.com/apk/res-auto">
  <!-- Each capability ends with an intent for a request without its parameter, as the Assistant requires. -->
  <capability android:name="custom.actions.intent.OPEN_RECIPE" app:queryPatterns="@array/open_recipe_phrases">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="recipelibrary://recipe{?name}" />
      <parameter android:name="name" android:key="name" android:mimeType="https://schema.org/Text" android:required="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="recipelibrary://recipe" />
    </intent>
  </capability>

  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="recipelibrary://{?q}" />
      <parameter android:name="thing.name" android:key="q" android:required="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="recipelibrary://" />
    </intent>
  </capability>

  <capability android:name="custom.actions.intent.START_TIMER" app:queryPatterns="@array/start_timer_phrases">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="recipelibrary://timers{?minutes}" />
      <parameter android:name="minutes" android:key="minutes" android:mimeType="https://schema.org/Number" android:required="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="recipelibrary://timers" />
    </intent>
  </capability>

  <shortcut android:shortcutId="import" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_import">
    <intent android:action="android.intent.action.VIEW" android:data="recipelibrary://import" android:targetPackage="APP_ID" android:targetClass="APP_ID.MainActivity" />
  </shortcut>
  <shortcut android:shortcutId="timers" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_timers">
    <intent android:action="android.intent.action.VIEW" android:data="recipelibrary://timers" android:targetPackage="APP_ID" android:targetClass="APP_ID.MainActivity" />
  </shortcut>
</shortcuts>
