#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the part that imports no Android class.
# Requires kotlinc, kotlin and ktlint on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

module_directory=modules/keydue-autofill
output_directory=$(mktemp -d)
trap 'rm -r "$output_directory"' EXIT

ktlint --relative 'modules/**/*.kt' 'plugins/**/*.kt' '!**/build/**'
kotlinc -Werror -d "$output_directory" \
  "$module_directory/android/src/main/java/app/keydue/autofill/form" "$module_directory/tests"
kotlin -classpath "$output_directory" app.keydue.autofill.form.TestRunnerKt
