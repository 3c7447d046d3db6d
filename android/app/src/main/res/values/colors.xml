<?xml version="1.0" encoding="utf-8"?>
<!-- The light colours of src/theme. -->
<resources>
    <color name="background">#F6F9F6</color>
    <color name="surface">#FFFFFF</color>
    <color name="on_surface">#101B16</color>
    <color name="accent">#10B981</color>
    <color name="primary">#047857</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="primary_container">#D7F5E6</color>
    <color name="on_primary_container">#065F46</color>
    <color name="icon_background">#047857</color>
</resources>
