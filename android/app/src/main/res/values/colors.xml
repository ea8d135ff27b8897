<resources>
  <color name="background">#F3F8F8</color>
  <color name="primary">#12865F</color>
</resources>
