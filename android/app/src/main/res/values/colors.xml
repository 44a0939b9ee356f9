<resources>
    <color name="gradient_start">#27308C</color>
    <color name="gradient_end">#0C6FC4</color>
    <color name="primary">#0B63CE</color>
</resources>
