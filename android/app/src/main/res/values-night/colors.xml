<resources>
  <color name="splashscreen_background">#0F0E0D</color>
</resources>