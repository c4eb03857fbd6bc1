<resources>
    <color name="background">#111111</color>
    <color name="primary">#2266CC</color>
</resources>
