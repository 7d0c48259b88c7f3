<resources>
    <string name="app_name">DrugTestOrdering</string>
</resources>
