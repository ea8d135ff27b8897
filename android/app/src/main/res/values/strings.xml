<resources>
  <string name="app_name">Itacate</string>
</resources>