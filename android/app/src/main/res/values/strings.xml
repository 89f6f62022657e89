<resources>
    <string name="app_name">Facetwise</string>
</resources>
