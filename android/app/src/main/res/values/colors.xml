<resources>
    <color name="bootsplash_background">#1b7a43</color>
</resources>
