<resources>
  <color name="primary">#12865F</color>
</resources>
