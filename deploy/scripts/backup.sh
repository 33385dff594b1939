#!/bin/sh
# Saves the database and photos of the compose deployment while it serves: backup.sh [FOLDER]
set -eu
umask 077

deploy=$(dirname "$0")/..
target=${1:-$deploy/backups}/$(date -u +%Y-%m-%dT%H%M%SZ)
compose() { docker compose --file "$deploy/compose.yaml" "$@"; }

mkdir -p "$target.partial"
# The database goes first: a photo's file is written before any report refers to it.
compose exec -T postgres pg_dump --username campus --format custom campus >"$target.partial/database.dump"
# GNU tar exits with 1 when a photo comes or goes while it reads, which does no harm.
compose exec -T app sh -c 'tar --create --directory /data photos || [ $? -eq 1 ]' >"$target.partial/photos.tar"
mv "$target.partial" "$target"
echo "Saved $target"
