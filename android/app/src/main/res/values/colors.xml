<!-- These repeat tokens of src/shared/ui/theme/colors.json. -->
<resources>
    <color name="background">#FAFBFC</color>
    <color name="link">#2563EB</color>
    <color name="primary">#2563EB</color>
</resources>
