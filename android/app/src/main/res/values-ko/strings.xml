<resources>
    <string name="app_name">재다</string>
    <string name="health_rationale_title">건강정보 수집·이용 안내</string>
    <string name="health_rationale_message">재다는 헬스 커넥트에서 걸음 수와 심박수를 읽어 재다 계정에 저장해요. 활동 기록과 건강관리지수를 보여 드리고 미션 달성을 확인하는 데 써요. 헬스 커넥트에는 아무것도 기록하지 않아요.\n\n접근 권한은 언제든 헬스 커넥트에서 끌 수 있어요. 설정에서 계정을 삭제하면 저장된 기록도 지워져요.</string>
</resources>
