<?xml version="1.0" encoding="utf-8"?>
<!-- The dark colours of src/theme. -->
<resources>
    <color name="background">#0B110D</color>
    <color name="surface">#16211B</color>
    <color name="on_surface">#F3F7F4</color>
    <color name="accent">#34D399</color>
    <color name="primary">#34D399</color>
    <color name="on_primary">#06231A</color>
    <color name="primary_container">#0E3527</color>
    <color name="on_primary_container">#A7F3D0</color>
</resources>
