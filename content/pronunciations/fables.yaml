androcles: ae1 n d r ax0 k l iy0 z
demyan: d eh0 m y aa1 n
foka: f ow1 k ax0
momus: m ow1 m ax0 s
trishka: t r ih1 sh k ax0
vasya: v aa1 s y ax0
whizz: w ih1 z
