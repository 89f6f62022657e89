<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <!-- Evaluations are personnel records, so they stay out of the user's personal cloud account. -->
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- A direct transfer to a new phone carries the records, but not the session token. -->
    <device-transfer>
        <include domain="file" path="async-storage" />
    </device-transfer>
</data-extraction-rules>
