<resources>
    <string name="app_name">Drug Test Ordering</string>
</resources>
