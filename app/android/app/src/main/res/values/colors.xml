<resources>
    <color name="page">#F7F6FB</color>
    <color name="accent">#238EEB</color>
</resources>
