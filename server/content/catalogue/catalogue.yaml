# The name of the nutritionist who reviewed this version. The app claims no review while it is null.
reviewedBy: null
