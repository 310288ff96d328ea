<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only the archive is backed up; the secure store is not. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="haulbook.db" />
        <include domain="database" path="haulbook.db-journal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="haulbook.db" />
        <include domain="database" path="haulbook.db-journal" />
    </device-transfer>
</data-extraction-rules>
