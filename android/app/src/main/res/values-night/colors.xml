<resources>
  <color name="background">#0A241C</color>
</resources>
