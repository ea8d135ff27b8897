<?xml version="1.0" encoding="utf-8"?>
<!-- Storage is encrypted with a Keystore key, which cannot move to another phone. -->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="file" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
