<resources>
    <color name="accent">#336699</color>
</resources>
