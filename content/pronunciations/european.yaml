falada: f ax0 l aa1 d ax0
jorinda: jh ao0 r ih1 n d ax0
joringel: jh ao0 r ih1 ng g ax0 l
rumpelstiltskin: r ah1 m p ax0 l s t ih1 l t s k ih0 n
thumbelina: th ah1 m b ax0 l iy1 n ax0
trina: t r iy1 n ax0
