<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only the archive is backed up; the secure store is not. -->
<full-backup-content>
    <include domain="database" path="haulbook.db" />
    <include domain="database" path="haulbook.db-journal" />
</full-backup-content>
