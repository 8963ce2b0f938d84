<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb"/>
  </cloud-backup>
  <device-transfer>
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb"/>
  </device-transfer>
</data-extraction-rules>