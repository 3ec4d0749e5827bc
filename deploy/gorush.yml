# gorush for Sevenish. Fill in the keys, run `gorush -c gorush.yml`, and set PUSH_RELAY_URL=http://127.0.0.1:8088.
core:
    enabled: true
    # Whoever reaches this port can push in the app's name. For other machines, see doc/services.md.
    address: '127.0.0.1'
    port: '8088'
    mode: 'release'
    max_notification: 100
    shutdown_timeout: 30
    # Four for each server process.
    worker_num: 24
    # Without sync and the local queue, gorush reports no failures, so pushes aren't retried and dead tokens stay.
    sync: true

queue:
    engine: 'local'

grpc:
    enabled: false

api:
    push_uri: '/api/push'
    health_uri: '/healthz'
    metric_uri: '/metrics'
    config_uri: '/api/config'
    stat_app_uri: '/api/stat/app'
    stat_go_uri: '/api/stat/go'
    sys_stat_uri: '/sys/stats'

ios:
    enabled: true
    # For the App Store and TestFlight. The default is Apple's sandbox, which knows only development builds.
    production: true
    key_type: 'p8'
    key_path: '/etc/gorush/apple.p8'
    key_id: 'YOUR_KEY_ID'
    team_id: 'YOUR_TEAM_ID'
    max_concurrent_pushes: 100
    # Sevenish does the retrying.
    max_retry: 0

android:
    enabled: true
    key_path: '/etc/gorush/firebase.json'
    max_retry: 0

stat:
    engine: 'memory'

log:
    format: 'json'
    access_log: 'stdout'
    access_level: 'error'
    error_log: 'stderr'
    error_level: 'error'
    # Pushes name people and plans.
    hide_token: true
    hide_messages: true
