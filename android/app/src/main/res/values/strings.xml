<resources>
    <string name="app_name">Jaeda</string>
    <string name="health_rationale_title">How we use your health data</string>
    <string name="health_rationale_message">Jaeda reads your steps and heart rate from Health Connect and saves them to your Jaeda account. We use them to show your activity and health index, and to check your missions. Jaeda writes nothing to Health Connect.\n\nYou can turn off access in Health Connect at any time. Deleting your account in Settings erases this data.</string>
</resources>
