pre-commit:
  commands:
    prettier:
      glob: "*.{ts,tsx,js,json,md,yml}"
      run: npx prettier --write {staged_files}
      stage_fixed: true
    eslint:
      glob: "*.{ts,tsx,js}"
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
