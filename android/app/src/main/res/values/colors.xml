<resources>
  <color name="splashscreen_background">#F7F2E9</color>
  <color name="iconBackground">#0F0E0D</color>
  <color name="colorPrimary">#F4B942</color>
</resources>