<resources>
    <color name="background">#0F172A</color>
    <color name="link">#60A5FA</color>
</resources>
