<resources>
    <color name="lapel_background">#000000</color>
    <color name="lapel_accent">#62D0F5</color>
    <color name="lapel_title">#E04444</color>
</resources>
