<resources>
  <string name="app_name">"Дублёр"</string>
</resources>