<resources>
  <string name="app_name">"Understudy"</string>
</resources>