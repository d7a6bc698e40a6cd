<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_import">Import</string>
  <string name="shortcut_timers">Timers</string>
  <string-array name="open_recipe_phrases">
    <item>open (the)? recipe (for)? $name</item>
    <item>show (me)? (the)? recipe (for)? $name</item>
  </string-array>
  <string-array name="start_timer_phrases">
    <item>start a timer for $minutes minutes</item>
    <item>start a $minutes minute timer</item>
  </string-array>
</resources>
