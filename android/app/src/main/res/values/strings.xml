<resources>
    <string name="app_name">Haulbook</string>
    <string name="shared_file_name">Shared file</string>
    <string name="shared_text_name">Shared text</string>
</resources>
