# Starts and stops the throwaway services of .ci/run.

POSTGRES_PORT=25432
S3_PORT=18333
SERVICE_DIRECTORY=$(mktemp -d)
chmod 755 "$SERVICE_DIRECTORY"
trap stop_services EXIT

start_postgres() {
  local data_directory="$SERVICE_DIRECTORY/postgres" binary_directory
  binary_directory=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort --version-sort | tail -n 1)
  pg_ctl="env --chdir / runuser -u postgres -- $binary_directory/pg_ctl --silent --pgdata $data_directory --log $data_directory/server.log"

  install --directory --owner postgres "$data_directory"
  $pg_ctl initdb --options '--auth trust --encoding UTF8 --locale C.UTF-8'
  $pg_ctl start --options "-p $POSTGRES_PORT -k $data_directory"
  export DATABASE_URL="postgres://postgres@127.0.0.1:$POSTGRES_PORT/nightround"
  export POSTGRES_RESTART_COMMAND="$pg_ctl restart --mode immediate"
}

start_s3_server() {
  export S3_BUCKET_URL="http://127.0.0.1:$S3_PORT/nightround"
  export S3_ACCESS_KEY_ID=nightround S3_SECRET_ACCESS_KEY="$SRANDOM$SRANDOM"

  mkdir "$SERVICE_DIRECTORY/s3"
  AWS_ACCESS_KEY_ID=$S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$S3_SECRET_ACCESS_KEY \
    "$SERVICE_DIRECTORY/seaweedfs/bin/weed" server -dir "$SERVICE_DIRECTORY/s3" \
    -ip 127.0.0.1 -ip.bind 127.0.0.1 -master.volumeSizeLimitMB 64 -volume.max 32 -master.telemetry=false \
    -master.port 18334 -volume.port 18335 -filer.port 18336 -s3 -s3.port "$S3_PORT" -s3.port.iceberg 0 \
    >"$SERVICE_DIRECTORY/s3.log" 2>&1 &
  s3_process_id=$!

  # Creates the bucket as soon as the server answers.
  curl --fail --silent --retry 60 --retry-delay 1 --retry-all-errors --request PUT \
    --aws-sigv4 aws:amz:us-east-1:s3 --user "$S3_ACCESS_KEY_ID:$S3_SECRET_ACCESS_KEY" \
    --header 'x-amz-content-sha256: UNSIGNED-PAYLOAD' "$S3_BUCKET_URL"
}

stop_services() {
  [[ -z ${s3_process_id:-} ]] || kill -KILL "$s3_process_id" || true
  [[ -z ${pg_ctl:-} ]] || $pg_ctl stop --mode immediate || true
  rm -rf "$SERVICE_DIRECTORY"
}
