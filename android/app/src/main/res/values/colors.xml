<resources>
    <color name="brand">#27308A</color>
    <color name="brand_accent">#5FE0FF</color>
    <color name="gradient_end">#19A9EC</color>
</resources>
